from scrapline.core.errors import ConflictError, ErrorCode, InvalidInputError
from scrapline.models import Stage, StageRecordKind, Vehicle


class StageConflictError(ConflictError):
    def __init__(self, vehicle: Vehicle, expected_stage: Stage) -> None:
        message = (
            f"expected_stage={expected_stage} is stale: stage={vehicle.stage}, revision={vehicle.revision}"
        )
        moves = [record for record in vehicle.stage_records if record.kind != StageRecordKind.CORRECTION]
        super().__init__(
            ErrorCode.STAGE_CONFLICT,
            message,
            current_stage=vehicle.stage,
            moved_by_name=moves[-1].user.name if moves else None,
        )


class RequirementsNotMetError(InvalidInputError):
    def __init__(self, stage: Stage, unmet_requirements: list[str]) -> None:
        message = f"stage={stage} has unmet_requirements=[{', '.join(unmet_requirements)}]"
        super().__init__(ErrorCode.REQUIREMENTS_NOT_MET, message, unmet_requirements=unmet_requirements)
