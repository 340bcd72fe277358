"""The policy pages that the app and the app stores link to."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from sketchtally.public_pages.rendering import render_page

router = APIRouter()


@router.get("/privacy")
async def render_privacy_page(request: Request) -> HTMLResponse:
    return render_page(request, "policies/privacy.html")


@router.get("/terms")
async def render_terms_page(request: Request) -> HTMLResponse:
    return render_page(request, "policies/terms.html")


@router.get("/prize-draw-rules")
async def render_prize_draw_rules_page(request: Request) -> HTMLResponse:
    return render_page(request, "policies/prize_draw_rules.html")
