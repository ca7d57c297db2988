from fastapi import APIRouter

router = APIRouter(prefix="/localities", tags=["localities"])
