"""A print partner that implements docs/print-partner.md and keeps its orders in memory."""

from fastapi import APIRouter

from dev.fakes.print_partner import api, console

router = APIRouter(prefix="/print-partner")
router.include_router(api.router)
router.include_router(console.router)
