"""Comments for the sample drawings, some with the artist's reply."""

from typing import NamedTuple


class CommentText(NamedTuple):
    body: str
    reply: str | None = None


GENERAL_COMMENT_TEXTS = [
    CommentText("So calm. I looked at this for a whole cup of tea."),
    CommentText("Your lines get more confident every week.", "That means a lot, thank you."),
    CommentText("What paper is this?", "Just a cheap A5 sketchbook. It buckles a bit!"),
    CommentText("You stopped at exactly the right moment. I never do."),
    CommentText("How long did this take?", "About twenty minutes, plus ten of staring at it."),
    CommentText("I would put this on my wall."),
    CommentText("Nearly skipped today, then I saw this and got my pens out.", "Show us!"),
    CommentText("Lovely use of the empty space."),
    CommentText("My favourite of yours so far.", "And I almost didn’t post it."),
    CommentText("Do you pencil first?", "Very lightly. Then I ignore it."),
    CommentText("This would make a beautiful card."),
    CommentText("Oh, this is lovely."),
    CommentText("Simple and just right."),
    CommentText("Borrowing this idea for tomorrow, if you don’t mind.", "Please do."),
    CommentText("Made my morning."),
    CommentText("I knew it was yours before I saw the name."),
]

COMMENT_TEXTS_BY_SAMPLE_NAME = {
    "autumn-leaves": [CommentText("I can hear these crunch."), CommentText("Such warm colours.")],
    "cactus": [CommentText("That little flower!", "It lasted two days, so I had to be quick.")],
    "canal-houses": [
        CommentText("The wonkiness is the best part."),
        CommentText("How do you keep going with all those windows?", "A very long podcast."),
    ],
    "cottage": [CommentText("I want to live there."), CommentText("That sky is so soft.")],
    "daisies": [CommentText("White flowers are so hard, and you made it look easy.")],
    "dandelion": [
        CommentText("The drifting seeds make it."),
        CommentText("Which pen for the fine bits?", "A 0.05 that is nearly out of ink."),
    ],
    "eucalyptus": [CommentText("How did you mix that green?", "Viridian with a touch of rose.")],
    "fern": [CommentText("Every single leaflet! Well worth it."), CommentText("Gorgeous greens.")],
    "head-bob": [CommentText("Such a kind face."), CommentText("The fringe is spot on.")],
    "head-bun": [CommentText("So peaceful. You can tell what she is thinking.")],
    "head-curls": [CommentText("Those curls!", "Small loops, and never lifting the pen.")],
    "head-glasses": [CommentText("Glasses defeat me every time. These sit perfectly.")],
    "ink-fern": [CommentText("It doesn’t need colour at all."), CommentText("What a steady hand.")],
    "ink-houses": [CommentText("The yellow windows make it feel like evening.")],
    "ink-mushrooms": [CommentText("Straight out of an old field guide.")],
    "lemons": [
        CommentText("The blue behind really makes the yellow sing."),
        CommentText("What did you shade them with?", "Ochre. Grey turned them green."),
    ],
    "mountains": [CommentText("I can feel the cold air."), CommentText("That small red sun!")],
    "mushrooms": [
        CommentText("The hatching under the cap is lovely."),
        CommentText("Which red is that?", "Pyrrol scarlet, two layers."),
    ],
    "olive": [CommentText("So elegant. It looks like it is swaying.")],
    "pears": [CommentText("They look like they are sharing a secret.")],
    "pines": [CommentText("I can smell the forest from here.")],
    "radishes": [CommentText("That pink!", "Opera rose. I use it on everything now.")],
    "snake-plant": [CommentText("Mine has never looked this healthy.", "I left out two leaves.")],
    "sunflower": [CommentText("Instant good mood."), CommentText("All those seeds. Respect.")],
    "tulips": [CommentText("Spring in three stems."), CommentText("I love how they lean.")],
}
