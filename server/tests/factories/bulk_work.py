from tests.factories.writes import build_write


def list_ids(entities):
    return [str(entity.id) for entity in entities]


async def post_assignment(client, leads, owners, **overrides):
    assignment = build_write(leadIds=list_ids(leads), ownerIds=list_ids(owners)) | overrides
    return await client.post("/leads/bulk/assign", json=assignment)


async def post_bulk_loss(client, leads, **overrides):
    loss = build_write(leadIds=list_ids(leads), lostReason="No reply") | overrides
    return await client.post("/leads/bulk/mark-lost", json=loss)


async def post_lead_export(client, leads):
    return await client.post("/leads/bulk/export", json={"leadIds": list_ids(leads)})
