async def test_profile_has_the_phone_region(telecaller_client):
    assert (await telecaller_client.get("/me")).json()["phoneRegion"] == "IN"
