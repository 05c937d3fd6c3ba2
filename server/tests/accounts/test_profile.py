import pytest


async def test_update_is_stored_and_keeps_absent_fields(farmer):
    await farmer.patch("/profile", json={"name": " Aziz ", "role": "vet", "language": "ru"})

    profile = (await farmer.get("/profile")).json()

    expected = {"name": "Aziz", "role": "vet", "language": "ru", "region": "UZ-SA"}
    assert expected.items() <= profile.items()


@pytest.mark.parametrize("phone", ["+998 (93) 765-43-21", "93 765 43 21", "998937654321"])
async def test_phone_is_normalised(farmer, phone):
    response = await farmer.patch("/profile", json={"phone": phone})

    assert response.json()["phone"] == "+998937654321"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "a\x00b"),
        ("phone", "12345"),
        ("region", "UZ-XX"),
        ("language", "en"),
        ("role", "admin"),
        ("isAdmin", True),
    ],
)
async def test_invalid_update_is_refused_with_the_field_name(farmer, field, value):
    response = await farmer.patch("/profile", json={field: value})

    assert (response.status_code, response.json()["reason"]) == (422, "invalid_request")
    assert field in response.json()["detail"]
