from dataclasses import dataclass

from dev.seed.context import SeedContext
from dev.seed.sample_images import store_sample_thumbnail
from sketchtally.core.dates import add_months
from sketchtally.models.theme import Theme
from sketchtally.themes.rules import get_latest_public_month


@dataclass(frozen=True)
class _SampleTheme:
    title: str
    prompt: str
    cover_name: str
    prize_description: str
    comma_separated_ideas: str


# The current month first, then each earlier month.
_SAMPLE_THEMES = (
    _SampleTheme(
        "Things that grow",
        "Leaves, roots and whatever is on your windowsill.",
        "sunflower",
        "A pocket watercolour set and a cotton sketchbook",
        "Seedling, Acorn, Ivy, Pears, Cactus, Daisies, Radishes, Olive branch, Tulips, Moss, "
        "Sunflower, Snake plant, Dandelion, Fallen leaves, Eucalyptus, Pine cone, Tangled roots, "
        "Lemons, Tree bark, Fern, Mushrooms, Garlic, Kitchen herbs, Seed packet, Water lily, "
        "Bamboo, Pea pod, Thistle, Bonsai, Pavement weeds, Your favourite tree",
    ),
    _SampleTheme(
        "Out for a walk",
        "Houses, hills and hedgerows you pass on the way.",
        "mountains",
        "A fountain pen and a bottle of waterproof ink",
        "Your shoes, Front door, Lamp post, Rooftops, Park bench, Puddle, Bicycle, Corner shop, "
        "Bridge, Hedgerow, Someone's dog, Clouds, Garden gate, Bus stop, Pine trees, Signpost, "
        "Long shadows, Canal houses, Pigeon, Steps, Distant hills, Post box, Cottage, Footpath, "
        "Market stall, Stone wall, Boat, Lit window, Pebbles, Sunset, The way home",
    ),
    _SampleTheme(
        "Close to home",
        "Familiar faces, houseplants and the fruit bowl.",
        "cottage",
        "A tin of twelve graphite pencils",
        "Morning mug, Keys, Your hand, Fruit bowl, Armchair, Houseplant, Self-portrait, Kettle, "
        "Bookshelf, Odd socks, Window view, Breakfast, Someone you love, Lamp, Spoons, "
        "Unmade bed, Glasses, Laundry, Teapot, Old toy, Kitchen sink, Coat hook, Someone reading, "
        "Jam jar, Slippers, Mirror, Scissors, Candle, Your desk, Supper, Your home",
    ),
)


async def seed_themes(context: SeedContext) -> None:
    """Add themes for the latest month that has begun in any time zone, and the two before it."""
    current_month = get_latest_public_month(context.current_time)
    for month_offset, sample in enumerate(_SAMPLE_THEMES):
        context.session.add(
            Theme(
                month=add_months(current_month, -month_offset),
                title=sample.title,
                prompt=sample.prompt,
                cover_key=await store_sample_thumbnail(context, sample.cover_name),
                prize_description=sample.prize_description,
                daily_ideas=sample.comma_separated_ideas.split(", "),
            )
        )
