"""Verifies the signature and certificate chain of a JWS from the App Store."""

from base64 import b64decode
from datetime import datetime
from typing import Any, Literal

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel

from errata.subscriptions.transactions import AppStorePayload, InvalidTransactionError

# Apple's root also issues developers' certificates; these extensions mark the App Store's own.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class JwsHeader(BaseModel):
    alg: Literal["ES256"]
    x5c: tuple[str, str, str]


class JwsPayload(AppStorePayload):
    signed_date: AwareDatetime


class UnverifiedJws(BaseModel):
    header: JwsHeader
    payload: JwsPayload


class AppStoreVerifier:
    def __init__(self, root_certificate_der: bytes) -> None:
        self._root = x509.load_der_x509_certificate(root_certificate_der)

    def verify_payload(self, signed_data: str) -> dict[str, Any]:
        public_key = self._verify_chain(_parse_jws(signed_data))
        try:
            return jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"), ["ES256"])
        except jwt.PyJWTError as error:
            raise InvalidTransactionError("the signature does not match") from error

    def _verify_chain(self, jws: UnverifiedJws) -> EllipticCurvePublicKey:
        """Return the leaf's key. The sender's own root, the last item of x5c, is ignored."""
        leaf, intermediate = map(_load_certificate, jws.header.x5c[:2])
        _verify_issuer(intermediate, self._root)
        _verify_issuer(leaf, intermediate)
        _verify_extension(intermediate, INTERMEDIATE_OID)
        _verify_extension(leaf, LEAF_OID)
        for certificate in (leaf, intermediate, self._root):
            _verify_validity(certificate, jws.payload.signed_date)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidTransactionError("the leaf certificate has no elliptic curve key")
        return public_key


def _parse_jws(signed_data: str) -> UnverifiedJws:
    try:
        return UnverifiedJws.model_validate(
            jwt.decode_complete(signed_data, options={"verify_signature": False})
        )
    except (jwt.PyJWTError, ValueError) as error:
        raise InvalidTransactionError(
            "expected an ES256 JWS with three x5c certificates and a signedDate"
        ) from error


def _load_certificate(base64_der: str) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(b64decode(base64_der))
    except (ValueError, x509.InvalidVersion) as error:
        raise InvalidTransactionError("x5c holds a malformed certificate") from error


def _verify_issuer(certificate: x509.Certificate, issuer: x509.Certificate) -> None:
    try:
        certificate.verify_directly_issued_by(issuer)
    except (InvalidSignature, UnsupportedAlgorithm, TypeError, ValueError) as error:
        raise InvalidTransactionError("x5c does not chain to the trusted root") from error


def _verify_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise InvalidTransactionError(f"a certificate lacks extension {oid.dotted_string}")


def _verify_validity(certificate: x509.Certificate, signed_date: datetime) -> None:
    if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
        raise InvalidTransactionError("a certificate is not valid at signedDate")
