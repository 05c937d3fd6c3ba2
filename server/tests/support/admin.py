"""Drives the admin routes."""

from uuid import uuid4

from tests.reference.factories import build_medication
from tests.support.responses import read_json


def build_content(**fields):
    return build_medication(**fields).model_dump(mode="json")


def build_write(version, content, kind="medication"):
    return {"kind": kind, "version": version, "content": content}


async def put_draft(admin, item, content):
    body = build_write(item["version"], content)
    return await admin.put(f"/admin/reference/{item['id']}/draft", json=body)


async def post_publication(admin, item, content, kind="medication"):
    body = build_write(item["version"], content, kind)
    return await admin.post(f"/admin/reference/{item['id']}/publish", json=body)


async def post_item_action(admin, item, action):
    body = {"version": item["version"]}
    return await admin.post(f"/admin/reference/{item['id']}/{action}", json=body)


def build_new_item():
    return {"id": str(uuid4()), "version": 0}


async def create_draft(admin):
    return (await put_draft(admin, build_new_item(), build_content())).raise_for_status().json()


async def create_published_item(admin):
    response = await post_publication(admin, build_new_item(), build_content())
    return response.raise_for_status().json()


async def list_admin_items(admin, path, **params):
    return (await read_json(admin, f"/admin/{path}", **params))["items"]


async def list_audit_actions(admin, **params):
    return [entry["action"] for entry in await list_admin_items(admin, "audit-log", **params)]


async def create_report(reporter, target_type, target_id):
    body = {"id": str(uuid4()), "targetType": target_type, "targetId": str(target_id)}
    (await reporter.post("/reports", json=body | {"reason": "fraud"})).raise_for_status()
    return body["id"]


async def post_resolution(admin, report_id, action, reason="Asks for prepayment"):
    body = {"action": action, "reason": reason}
    return await admin.post(f"/admin/reports/{report_id}/resolve", json=body)


async def suspend_user(admin, reporter, user):
    report_id = await create_report(reporter, "user", user.profile_id)
    (await post_resolution(admin, report_id, "suspend")).raise_for_status()
