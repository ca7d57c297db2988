from datetime import datetime, timedelta


class AdjustableClock:
    def __init__(self, current_time: datetime) -> None:
        self.current_time = current_time

    def now(self) -> datetime:
        return self.current_time

    def advance_by(self, duration: timedelta) -> None:
        self.current_time += duration
