"""Titles and captions that describe each sample image."""

from typing import NamedTuple


class DrawingText(NamedTuple):
    title: str
    caption: str = ""


DRAWING_TEXTS_BY_SAMPLE_NAME: dict[str, list[DrawingText]] = {
    "autumn-leaves": [
        DrawingText("Three beech leaves", "Pressed in a library book and forgotten for a year."),
        DrawingText("Pocket finds", "Burnt sienna is doing all the work here."),
        DrawingText("Turning"),
    ],
    "cactus": [
        DrawingText("It finally flowered", "Four years on the windowsill for this one pink hat."),
        DrawingText("Prickly pear", "Dotting the spines was the most restful part of my day."),
        DrawingText("Desk companion"),
    ],
    "canal-houses": [
        DrawingText("Canal houses", "Drawn standing up, so the lean is only partly theirs."),
        DrawingText("Neighbours", "Lost count of the windows twice."),
        DrawingText("Lights on at four"),
    ],
    "cottage": [
        DrawingText("The last house on the lane", "I walk past it every day and never saw it."),
        DrawingText("Red roof", "Pink sky first, then everything else once it had dried."),
        DrawingText("Between two pines"),
    ],
    "daisies": [
        DrawingText("Oxeye daisies", "The petals are bare paper. Painting around them took ages."),
        DrawingText("Loves me, loves me not", "From the verge outside the station."),
        DrawingText("Spared by the mower"),
    ],
    "dandelion": [
        DrawingText("Make a wish", "0.05 fineliner, and holding my breath."),
        DrawingText("Dandelion clock", "Half of it blew away before I had finished."),
        DrawingText("Going to seed"),
    ],
    "eucalyptus": [
        DrawingText("Eucalyptus in the blue vase", "The whole room smells of it."),
        DrawingText("Silver dollar", "Trying to mix that dusty green. Nearly there."),
        DrawingText("Market bunch"),
    ],
    "fern": [
        DrawingText("Two fronds", "One leaflet at a time, with the radio on."),
        DrawingText("Shade lover", "Sap green with a drop of indigo for the shadows."),
        DrawingText("Unfurled"),
    ],
    "head-bob": [
        DrawingText("New haircut", "My sister sat still for eleven whole minutes."),
        DrawingText("Red jumper", "Both eyes on the same level at last."),
        DrawingText("Across the table"),
    ],
    "head-bun": [
        DrawingText("Five more minutes", "Closed eyes are so much easier."),
        DrawingText("Top knot", "Kept to three colours for this one."),
        DrawingText("Listening"),
    ],
    "head-curls": [
        DrawingText("Curls", "Drew the hair first and fitted the face in afterwards."),
        DrawingText("Yellow jumper", "From the mirror in the hall."),
        DrawingText("Sunday visitor"),
    ],
    "head-glasses": [
        DrawingText("Round glasses", "She says I made her look too wise."),
        DrawingText("Doing the crossword", "Two circles, freehand. Never again."),
        DrawingText("Next door"),
    ],
    "ink-fern": [
        DrawingText("Frond study", "Straight in with the pen, no pencil."),
        DrawingText("Just the line", "Was going to add colour, then liked it as it was."),
        DrawingText("Bracken"),
    ],
    "ink-houses": [
        DrawingText("Somebody is home", "Ink, with a little yellow for the windows."),
        DrawingText("From the bus stop", "The bus was late, so the tree got drawn too."),
        DrawingText("Our street"),
    ],
    "ink-mushrooms": [
        DrawingText("Big and little", "Practising hatching on the stems."),
        DrawingText("Gills", "Dip pen on cheap paper. It only blotted once."),
        DrawingText("Under the birches"),
    ],
    "lemons": [
        DrawingText("Two lemons", "Yellow is hard to shade without making it muddy."),
        DrawingText("Over the garden wall", "Not my tree, but nobody owns the view."),
        DrawingText("Nearly ripe"),
    ],
    "mountains": [
        DrawingText("The lake at seven", "Cold hands, quick washes."),
        DrawingText("Worth the climb", "Painted with water from the lake."),
        DrawingText("Low sun"),
    ],
    "mushrooms": [
        DrawingText("After the rain", "Fineliner and a very wet brush."),
        DrawingText("Fly agarics", "Masking fluid for the spots. Why did I wait so long?"),
        DrawingText("Look, don’t touch"),
    ],
    "olive": [
        DrawingText("Olive branch", "Ten minutes before work."),
        DrawingText("Three olives", "This is the entire harvest."),
        DrawingText("Peace offering"),
    ],
    "pears": [
        DrawingText("A pair of pears", "Ate the small one before the paint was dry."),
        DrawingText("Leaning in", "Wet on wet, then hatching on the shadow side."),
        DrawingText("Windfalls"),
    ],
    "pines": [
        DrawingText("Three pines", "Triangles all the way down."),
        DrawingText("Edge of the wood", "The sun is a bottle top, traced."),
        DrawingText("Evergreen"),
    ],
    "radishes": [
        DrawingText("First of the crop", "Grown in a window box, drawn, then eaten with butter."),
        DrawingText("Radishes", "An excuse to use the brightest pink in the tin."),
        DrawingText("Roots and all"),
    ],
    "snake-plant": [
        DrawingText("Snake plant", "The only one I have never managed to kill."),
        DrawingText("Repotted", "The stripes are coloured pencil over the wash."),
        DrawingText("Hall table"),
    ],
    "sunflower": [
        DrawingText("Taller than the fence", "Had to stand on a chair to see its face."),
        DrawingText("Sunflower", "Stippled the seeds through a whole phone call."),
        DrawingText("Facing east"),
    ],
    "tulips": [
        DrawingText("Three tulips", "They kept moving towards the window while I drew."),
        DrawingText("Corner-shop tulips", "Short of time today, so I kept it simple."),
        DrawingText("One of each"),
    ],
}
