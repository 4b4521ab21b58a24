from uuid import UUID

from errata.analysis.schemas import AiUsage
from errata.schemas import CamelCaseModel
from errata.subscriptions.schemas import Entitlement


class Account(CamelCaseModel):
    id: UUID
    email: str
    entitlement: Entitlement
    ai_usage: AiUsage
