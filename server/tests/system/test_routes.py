from datetime import UTC, datetime

import pytest
import time_machine


async def test_health_returns_the_server_time(guest_client):
    with time_machine.travel(datetime(2027, 3, 1, 9, tzinfo=UTC), tick=False):
        response = await guest_client.get("/health")

    assert response.json() == {"status": "ok", "serverTime": "2027-03-01T09:00:00Z"}


async def test_config_returns_the_operator_settings(guest_client, settings):
    config = (await guest_client.get("/config")).json()

    assert config["contactEmail"] == settings.contact_email
    assert config["publicUrl"] == settings.public_url


@pytest.mark.parametrize(("utc_hour", "expected_year"), [(14, 2012), (15, 2013)])
async def test_earliest_minor_birth_year_changes_at_new_year_in_korea(
    guest_client, utc_hour, expected_year
):
    with time_machine.travel(datetime(2026, 12, 31, utc_hour, tzinfo=UTC)):
        response = await guest_client.get("/config")

    assert response.json()["earliestMinorBirthYear"] == expected_year
