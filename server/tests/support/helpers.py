from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import select

from errata.database import db


def get_error(response):
    return response.status_code, response.json()["code"]


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def list_names(client):
    return sorted(client.get("/sync/files").json()["names"])


def select_values(app, column):
    with app.app_context():
        return list(db.session.scalars(select(column)))


def count_concurrent_statuses(request_count, send_request):
    """Call `send_request(index)` from `request_count` threads at once."""
    barrier = Barrier(request_count)

    def get_status(index):
        barrier.wait()
        return send_request(index).status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(get_status, range(request_count)))
