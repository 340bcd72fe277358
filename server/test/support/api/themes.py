"""Requests for themes."""


async def send_theme(admin, **fields):
    defaults = {"month": "2027-01", "title": "Things that grow", "prompt": "Leaves and roots."}
    return await admin.client.post("/admin/themes", json=defaults | fields)
