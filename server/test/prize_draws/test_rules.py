from collections import Counter

from sketchtally.prize_draws.rules import choose_winners


def test_every_pair_of_winners_is_equally_likely():
    pair_counts = Counter(frozenset(choose_winners(range(4), winner_count=2)) for _ in range(6000))

    # Each of the 6 pairs has a mean of 1000 and a standard deviation of 29.
    assert len(pair_counts) == 6
    assert all(800 < pair_count < 1200 for pair_count in pair_counts.values())
