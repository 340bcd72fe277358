async def test_health_runs_one_statement(client, record_statements):
    with record_statements() as statements:
        response = await client.get("/health")

    assert response.status_code == 200
    assert statements == ["SELECT 1"]
