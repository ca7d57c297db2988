from tests.factories.materials import create_entry
from tests.sockets import receive_committed_event_types


async def test_entry_event_is_delivered_to_compliance_but_not_to_a_telecaller(
    session, yard_client, compliance_officer, telecaller, connect_user
):
    compliance_socket, telecaller_socket = (
        await connect_user(compliance_officer),
        await connect_user(telecaller),
    )

    await create_entry(yard_client)

    assert "materials.changed" in await receive_committed_event_types(compliance_socket, session)
    assert "materials.changed" not in await receive_committed_event_types(telecaller_socket, session)
