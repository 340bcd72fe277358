"""Requests that report and moderate."""

from test.support.api.responses import list_items


async def send_report(reporter, target_type, target_id, reason="Spam"):
    body = {"targetType": target_type, "targetId": str(target_id), "reason": reason}
    return await reporter.client.post("/reports", json=body)


async def create_report(*arguments):
    """Call `send_report` and return the report's id."""
    return (await send_report(*arguments)).raise_for_status().json()["id"]


async def resolve_report(admin, report_id, status="actioned"):
    return await admin.client.patch(f"/admin/reports/{report_id}", json={"status": status})


async def moderate_target(admin, target_type, target_id, status="actioned"):
    """Report a target, resolve the report, and return the moderation action's id."""
    report_id = await create_report(admin, target_type, target_id)
    return (await resolve_report(admin, report_id, status)).raise_for_status().json()["id"]


async def remove_drawing(admin, drawing):
    return await moderate_target(admin, "drawing", drawing["id"])


async def remove_comment(admin, comment):
    return await moderate_target(admin, "comment", comment["id"])


async def undo_action(admin, action_id):
    (await admin.client.post(f"/admin/moderation-actions/{action_id}/undo")).raise_for_status()


async def list_queue(admin):
    return await list_items(admin.client, "/admin/reports")


async def list_actions(admin):
    return await list_items(admin.client, "/admin/moderation-actions")
