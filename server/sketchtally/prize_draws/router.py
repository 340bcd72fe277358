from fastapi import APIRouter

router = APIRouter(tags=["prize_draws"])
