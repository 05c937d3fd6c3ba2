"""Random edits, syncs and lost responses on three simulated phones."""

import random
from dataclasses import dataclass, field

import pytest

from tests.support.factories import build_change, create_animal, pull_records, push_changes


@dataclass
class Phone:
    rows: dict = field(default_factory=dict)
    outbox: list = field(default_factory=list)
    cursor: int = 0

    async def sync(self, client, *, is_response_lost=False):
        response = await push_changes(client, *self.outbox, cursor=self.cursor)
        if not is_response_lost:
            self.outbox, self.cursor = [], response["cursor"]
            self.rows |= {record["id"]: record["fields"] for record in response["records"]}

    def edit(self, change):
        self.outbox.append(change)
        self.rows[change["id"]] = self.rows.get(change["id"], {}) | change["fields"]


@pytest.mark.parametrize("seed", range(5))
async def test_three_phones_converge_with_the_server(farmer, clock, seed):
    generator = random.Random(seed)
    animal_ids = [await create_animal(farmer) for _ in range(3)]
    phones = [Phone() for _ in range(3)]
    values = {"tag": "ABCD", "weightKg": [100, 200, 300], "isDeleted": [True, False]}

    for _ in range(80):
        clock.advance(seconds=1)
        phone, name = generator.choice(phones), generator.choice(list(values))
        if generator.random() < 0.7:
            fields = {name: generator.choice(values[name])}
            phone.edit(build_change(farmer, "animal", generator.choice(animal_ids), **fields))
        else:
            await phone.sync(farmer, is_response_lost=generator.random() < 0.3)
    for phone in phones * 2:
        await phone.sync(farmer)

    assert [phone.rows for phone in phones] == [await pull_records(farmer)] * 3
