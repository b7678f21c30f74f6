from datetime import datetime
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from geolda.clock import get_current_time
from geolda.dependencies import AppSettings, RequestSession
from geolda.schemas import ApiModel
from geolda.users.rules import get_earliest_minor_birth_year

router = APIRouter(tags=["system"])


class HealthStatus(ApiModel):
    status: Literal["ok"]
    server_time: datetime


class AppConfig(ApiModel):
    contact_email: str
    public_url: str
    earliest_minor_birth_year: int


@router.get("/health")
async def get_health(session: RequestSession) -> HealthStatus:
    await session.execute(select(1))
    return HealthStatus(status="ok", server_time=get_current_time())


@router.get("/config")
async def get_app_config(settings: AppSettings) -> AppConfig:
    return AppConfig(
        contact_email=settings.contact_email,
        public_url=settings.public_url,
        earliest_minor_birth_year=get_earliest_minor_birth_year(),
    )
