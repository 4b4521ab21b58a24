"""The health check for load balancers."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from errata.database import db, release_connection
from errata.redis_client import get_redis
from errata.schemas import CamelCaseModel

blueprint = APIBlueprint("health", __name__)


class Health(CamelCaseModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(operation_id="getHealth")
def get_health() -> Health:
    """Check that PostgreSQL and Redis respond."""
    db.session.execute(select(1))
    release_connection()
    get_redis().ping()
    return Health(status="ok")
