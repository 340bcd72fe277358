"""Seeded random histories through the API, each step compared with the day-by-day reference."""

from datetime import timedelta
from random import Random
from zoneinfo import ZoneInfo

import pytest

from sketchtally.streaks.expiry import reset_expired_streaks
from test.streaks.reference import (
    count_longest_run_day_by_day,
    count_streak_day_by_day,
)
from test.support.api.drawings import delete_drawing, send_drawing
from test.support.api.members import get_today, update_profile
from test.support.api.moderation import remove_drawing, undo_action
from test.support.dates import ONE_DAY

STEP_COUNT = 120
TIME_ZONES = ["Pacific/Pago_Pago", "America/Chicago", "UTC", "Asia/Calcutta", "Pacific/Kiritimati"]


class Simulation:
    """Applies each action to the server and to a plain set of posted dates."""

    def __init__(self, seed, member, admin, clock, session):
        self.random = Random(seed)
        self.member = member
        self.admin = admin
        self.clock = clock
        self.session = session
        self.time_zone = "UTC"
        self.drawing_ids_by_date = {}
        self.visible_posts = []
        self.removed_posts = []

    def get_local_date(self, time_zone=None):
        zone = ZoneInfo(time_zone or self.time_zone)
        return self.clock.get_current_time().astimezone(zone).date()

    def count_streak(self, time_zone=None):
        return count_streak_day_by_day(self.drawing_ids_by_date, self.get_local_date(time_zone))

    def pop_recent_post(self):
        return self.visible_posts.pop(-self.random.randint(1, min(3, len(self.visible_posts))))

    def uncount_post(self, day, drawing):
        if self.drawing_ids_by_date.get(day) == drawing["id"]:
            del self.drawing_ids_by_date[day]

    async def advance_clock(self):
        self.clock.advance_time(timedelta(hours=self.random.randint(6, 30)))

    async def post_for_date(self, day):
        if abs(day - self.get_local_date("UTC")) > ONE_DAY:
            return
        response = await send_drawing(self.member, day)
        assert response.status_code == (409 if day in self.drawing_ids_by_date else 201)
        if response.is_success:
            self.drawing_ids_by_date[day] = response.json()["id"]
            self.visible_posts.append((day, response.json()))

    async def post_for_today(self):
        await self.post_for_date(self.get_local_date())

    async def post_for_yesterday(self):
        await self.post_for_date(self.get_local_date() - ONE_DAY)

    async def delete_post(self):
        if self.visible_posts:
            day, drawing = self.pop_recent_post()
            await delete_drawing(self.member, drawing)
            if day >= self.get_local_date():
                self.uncount_post(day, drawing)

    async def remove_post(self):
        if self.visible_posts:
            day, drawing = self.pop_recent_post()
            action_id = await remove_drawing(self.admin, drawing)
            self.uncount_post(day, drawing)
            self.removed_posts.append((day, drawing, action_id))

    async def undo_removal(self):
        if self.removed_posts:
            day, drawing, action_id = self.removed_posts.pop()
            await undo_action(self.admin, action_id)
            self.drawing_ids_by_date.setdefault(day, drawing["id"])
            self.visible_posts.append((day, drawing))

    async def change_time_zone(self):
        time_zone = self.random.choice(TIME_ZONES)
        breaks_streak = self.count_streak(time_zone) < self.count_streak()
        response = await update_profile(self.member, timeZone=time_zone)
        assert response.status_code == (409 if breaks_streak else 200)
        if response.is_success:
            self.time_zone = time_zone

    async def run_job(self):
        await reset_expired_streaks(self.session, current_time=self.clock.get_current_time())
        await self.session.commit()

    async def run_random_action(self):
        weights = {
            self.advance_clock: 6,
            self.post_for_today: 8,
            self.post_for_yesterday: 3,
            self.delete_post: 1,
            self.remove_post: 1,
            self.undo_removal: 1,
            self.change_time_zone: 3,
            self.run_job: 1,
        }
        [action] = self.random.choices(list(weights), weights.values())
        await action()


@pytest.mark.parametrize("seed", range(3))
async def test_today_equals_the_reference_after_every_action(seed, member, admin, clock, session):
    simulation = Simulation(seed, member, admin, clock, session)
    post_dates = simulation.drawing_ids_by_date.keys()
    expected_best = 0

    for _ in range(STEP_COUNT):
        await simulation.run_random_action()

        today = await get_today(member)
        expected_streak = simulation.count_streak()
        expected_best = max(
            expected_best, expected_streak, count_longest_run_day_by_day(post_dates)
        )
        assert (today["currentStreak"], today["bestStreak"]) == (expected_streak, expected_best)
        assert {day["date"] for day in today["days"] if day["state"] == "posted"} == {
            str(day) for day in post_dates if day.month == simulation.get_local_date().month
        }
