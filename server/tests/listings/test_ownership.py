import pytest

pytestmark = pytest.mark.parametrize(
    ("method", "path_suffix"),
    [
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/publish"),
        ("POST", "/withdraw"),
        ("POST", "/relist"),
    ],
)


async def test_action_on_work_of_another_user_returns_403(
    unrelated_client, create_work, method, path_suffix
):
    work = await create_work()

    response = await unrelated_client.request(method, f"/works/{work.id}{path_suffix}", json={})

    assert response.status_code == 403


async def test_action_on_draft_of_another_user_returns_404(
    unrelated_client, create_draft, method, path_suffix
):
    draft = await create_draft()

    response = await unrelated_client.request(method, f"/works/{draft.id}{path_suffix}", json={})

    assert response.status_code == 404
