from dataclasses import replace

import jwt
import pytest

from errata.subscriptions.app_store import AppStoreVerifier
from errata.subscriptions.transactions import InvalidTransactionError
from harness.app_store import generate_app_store, to_milliseconds


@pytest.fixture
def verify_payload(app_store):
    return AppStoreVerifier(app_store.root.certificate_der).verify_payload


def test_accepts_a_chain_that_was_valid_at_signed_date(app_store, verify_payload):
    payload = verify_payload(app_store.sign_payload(productId="p"))

    assert payload == {"productId": "p", "signedDate": 1748736000000}


@pytest.mark.parametrize("signed_date", ["2019-12-31", "2026-01-02"])
def test_rejects_a_chain_that_was_invalid_at_signed_date(app_store, verify_payload, signed_date):
    with pytest.raises(InvalidTransactionError, match="not valid at signedDate"):
        verify_payload(app_store.sign_payload(signedDate=to_milliseconds(signed_date)))


@pytest.mark.parametrize("trusted_names", [[], ["root"], ["root", "intermediate"]])
def test_rejects_certificates_of_another_authority(app_store, verify_payload, trusted_names):
    trusted_key_pairs = {name: getattr(app_store, name) for name in trusted_names}
    untrusted_store = replace(generate_app_store(), **trusted_key_pairs)

    with pytest.raises(InvalidTransactionError, match="does not chain"):
        verify_payload(untrusted_store.sign_payload())


def test_rejects_a_trusted_chain_with_the_signature_of_another_key(app_store, verify_payload):
    leaf = replace(app_store.leaf, private_key=generate_app_store().leaf.private_key)

    with pytest.raises(InvalidTransactionError, match="signature does not match"):
        verify_payload(replace(app_store, leaf=leaf).sign_payload())


@pytest.mark.parametrize("oid_name", ["leaf_oid", "intermediate_oid"])
def test_rejects_a_certificate_without_the_app_store_extension(oid_name):
    app_store = generate_app_store(**{oid_name: None})
    verifier = AppStoreVerifier(app_store.root.certificate_der)

    with pytest.raises(InvalidTransactionError, match="lacks extension"):
        verifier.verify_payload(app_store.sign_payload())


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_rejects_an_algorithm_other_than_es256(app_store, verify_payload, key, algorithm):
    x5c = jwt.get_unverified_header(app_store.sign_payload())["x5c"]
    signed_data = jwt.encode({"signedDate": 1748736000000}, key, algorithm, {"x5c": x5c})

    with pytest.raises(InvalidTransactionError, match="expected an ES256 JWS"):
        verify_payload(signed_data)


@pytest.mark.parametrize("x5c", [None, [], ["AAAA"] * 2, ["AAAA"] * 3, ["é"] * 3, [1, 2, 3]])
def test_rejects_a_malformed_x5c(app_store, verify_payload, x5c):
    signed_data = jwt.encode({"signedDate": 0}, app_store.leaf.signing_key, "ES256", {"x5c": x5c})

    with pytest.raises(InvalidTransactionError, match="x5c"):
        verify_payload(signed_data)


@pytest.mark.parametrize("signed_data", ["dev.e30", "a.b.c", "\x00", "é.é.é"])
def test_rejects_text_that_is_not_a_jws(verify_payload, signed_data):
    with pytest.raises(InvalidTransactionError, match="expected an ES256 JWS"):
        verify_payload(signed_data)
