import pytest

from tests.support.admin import list_audit_actions, suspend_user


async def rename(user, name):
    (await user.patch("/profile", json={"name": name})).raise_for_status()


@pytest.fixture(autouse=True)
async def record_suspension(admin, farmer, other_farmer):
    await rename(admin, "Malika")
    await rename(other_farmer, "O\u02bbktam Yoqubov")
    await suspend_user(admin, farmer, other_farmer)


@pytest.mark.parametrize(
    "search", ["o'ktam", "OKTAM", "Ўктам", "ёқубов", "prepayment", "malika", "malika oktam asks"]
)
async def test_search_finds_words_of_the_account_reason_and_actor(admin, search):
    assert await list_audit_actions(admin, search=search) == ["suspend_account"]


@pytest.mark.parametrize("search", ["jasur", "malika jasur", "oktam jasur"])
async def test_search_requires_every_word(admin, search):
    assert await list_audit_actions(admin, search=search) == []


async def test_search_follows_a_renamed_account(admin, other_farmer, sign_in):
    await admin.post(f"/admin/accounts/{other_farmer.profile_id}/reinstate")

    await rename(await sign_in("other-farmer"), "Jasur")

    assert "suspend_account" in await list_audit_actions(admin, search="jasur")
    assert await list_audit_actions(admin, search="oktam") == []
