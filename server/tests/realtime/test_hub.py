import asyncio
from uuid import uuid4

from scrapline.realtime.events import ALL_USERS, EventEnvelope, VehicleStageEvent
from scrapline.realtime.hub import DASHBOARD_TICK, MAX_QUEUED_EVENTS, EventHub
from tests.polling import TIMEOUT_SECONDS


def build_envelope():
    return EventEnvelope(event=VehicleStageEvent(vehicle_id=uuid4()), audience=ALL_USERS)


def test_stalled_subscription_is_interrupted_without_delaying_another():
    hub = EventHub()
    with hub.subscribe_to_events() as stalled_subscription, hub.subscribe_to_events() as active_subscription:
        for _ in range(MAX_QUEUED_EVENTS + 1):
            envelope = build_envelope()
            hub.dispatch_event(envelope)
            assert active_subscription.queue.get_nowait() is envelope

    assert (stalled_subscription.has_lost_events.is_set(), active_subscription.has_lost_events.is_set()) == (
        True,
        False,
    )


async def test_changes_within_the_interval_share_one_trailing_dashboard_tick():
    hub = EventHub()
    envelopes = [build_envelope() for _ in range(20)]
    tick_task = asyncio.create_task(hub.emit_dashboard_ticks())

    with hub.subscribe_to_events() as subscription:
        for envelope in envelopes:
            hub.dispatch_event(envelope)
            # Lets `tick_task` run.
            await asyncio.sleep(0)
        async with asyncio.timeout(TIMEOUT_SECONDS):
            received_envelopes = [await subscription.queue.get() for _ in range(22)]
    tick_task.cancel()

    assert received_envelopes == [envelopes[0], DASHBOARD_TICK, *envelopes[1:], DASHBOARD_TICK]
