"""Reads API responses, whatever their domain."""


def get_failure(response):
    return response.status_code, response.json().get("reason")


async def read_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def list_notifications(client):
    return (await read_json(client, "/notifications"))["items"]


async def list_notification_kinds(client):
    return [notification["kind"] for notification in await list_notifications(client)]
