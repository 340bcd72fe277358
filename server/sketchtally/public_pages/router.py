from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from sketchtally.public_pages import account_deletion, community, policies

router = APIRouter(tags=["public_pages"], default_response_class=HTMLResponse)
router.include_router(community.router)
router.include_router(policies.router)
router.include_router(account_deletion.router)
router.mount("/static", StaticFiles(packages=[("sketchtally", "static")]))
