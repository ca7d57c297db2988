from scrapline.core.errors import ConflictError, ErrorCode, InvalidInputError
from scrapline.models import Stage, Vehicle


class StageConflictError(ConflictError):
    def __init__(self, vehicle: Vehicle, expected_stage: Stage) -> None:
        message = (
            f"expected_stage={expected_stage} is stale: stage={vehicle.stage}, revision={vehicle.revision}"
        )
        super().__init__(
            ErrorCode.STAGE_CONFLICT,
            message,
            current_stage=vehicle.stage,
            moved_by_name=vehicle.last_move.user.name if vehicle.last_move else None,
        )


class RequirementsNotMetError(InvalidInputError):
    def __init__(self, stage: Stage, unmet_requirements: list[str]) -> None:
        message = f"stage={stage} has unmet_requirements=[{', '.join(unmet_requirements)}]"
        super().__init__(ErrorCode.REQUIREMENTS_NOT_MET, message, unmet_requirements=unmet_requirements)
