"""Words that indicate each topic, in the singular.

Words are matched unstemmed, because stems confuse "personality" with "person" and "activist" with
"active". The first text of a topic lists its specific words; the second lists words that are also
common outside the topic, which count for less.
"""

TOPIC_KEYWORDS: dict[str, tuple[str, str]] = {
    "philosophy": (
        """philosophy philosopher philosophical ethics ethical moral morality virtue stoic stoicism
        metaphysics epistemology existential existentialism socrates plato aristotle kant nietzsche
        seneca epictetus confucius buddhism buddhist taoism utilitarian utilitarianism skepticism
        theology spirituality transcendentalism transcendentalist wisdom liberty""",
        """soul justice doctrine conscience paradox mankind enlightenment spiritual mortality truth
        meaning wise divine evil rational consciousness fairness merit freedom""",
    ),
    "science": (
        """science scientist scientific physics physicist chemistry biology biologist biological
        astronomy astronomer astrophysicist galaxy telescope quantum molecule molecular atom
        particle gravity evolution evolutionary species genetic genetics gene genome dna climate
        ecology ecologist ecosystem geology geologist fossil mathematics mathematical mathematician
        math theorem equation polynomial algebra calculus geometry nasa orbit carbon microbe
        bacteria neuroscience mammal primate biodiversity glacier volcano cosmos asteroid emission
        coral renewable dinosaur astronaut relativity electron photosynthesis tectonic""",
        """planet ocean chemical probability laboratory lab hypothesis solar wildlife insect animal
        research researcher experiment universe earth energy cell environment environmental mars
        pollution plastic conservation forest sustainability sustainable neuroscientist monkey""",
    ),
    "history": (
        """history historian historical medieval empire emperor dynasty archaeology archaeologist
        archaeological colonial colonialism renaissance conquest civilization pharaoh monarchy
        antiquity prehistoric bc bce""",
        """ancient century war revolution roman rome greek egypt treaty army battle slavery ancestor
        reign soldier military colony era kingdom heritage""",
    ),
    "mindset": (
        """mindset resilience resilient courage courageous optimism optimist gratitude perseverance
        grit confidence mindfulness mindful meditation meditate adversity happiness contentment
        tranquillity vulnerability stoicism solitude""",
        """attitude failure fear hope joy calm acceptance purpose curiosity regret ambition brave
        inspiration uncomfortable afraid doubt happy kindness compassion forgiveness patience""",
    ),
    "productivity": (
        """productivity productive procrastination procrastinate deadline prioritize workflow
        distraction multitasking inbox checklist timetable burnout workday pomodoro""",
        """schedule priority efficiency efficient routine habit calendar concentration delegate
        focus task meeting planning hour daily""",
    ),
    "psychology": (
        """psychology psychologist psychological cognitive cognition bias emotion emotional brain
        neuroscience neuroscientist therapy therapist psychotherapist trauma anxiety anxious
        depression depressed empathy subconscious loneliness grief psychiatrist addiction""",
        """behavior behaviour behavioral memory personality perception motivation unconscious mental
        intuition stress feeling mood shame""",
    ),
    "self-improvement": (
        """habit willpower wellbeing parenting friendship dating coaching mentor mentorship
        fulfillment fulfilling""",
        """discipline goal advice coach skill career relationship improvement simplify simplicity
        apologize negotiate marriage tip improve effort self yourself practice lesson
        learning love parent""",
    ),
    "art": (
        """artist artistic artwork painting painter sculpture sculptor museum gallery architect
        designer music musical musician composer orchestra singer songwriter poetry poem novelist
        theater theatre dancer choreographer filmmaker cinema photography photographer
        creativity illustrator typography opera bauhaus""",
        """art architecture design song poet dance film creative illustration aesthetic album canvas
        novel fiction writer storytelling storyteller drawing beauty actor literature""",
    ),
    "business": (
        """business entrepreneur entrepreneurship startup marketing customer revenue investor
        investing finance financial economy economic economics economist ceo leadership employee
        employer workplace pricing advertising capitalism corporate corporation monetization saas
        gdp retail inflation""",
        """founder company market profit investment sales brand currency bank money commerce
        industry payment wealth trade hiring job leader manager management worker consumer shopping
        funding income tax""",
    ),
    "health": (
        """health healthy healthcare medicine medical doctor physician disease cancer nutrition diet
        fitness vaccine virus infection hospital surgery surgeon immune wellness symptom clinical
        diabetes obesity longevity hormone illness nurse diagnosis menopause coronavirus covid
        epidemiologist cardiovascular dementia alzheimer""",
        "patient exercise sleep drug pandemic muscle treatment pain aging blood pregnancy",
    ),
    "culture": (
        """culture cultural religion ritual linguist politics political politician democracy
        election voter racism racial racist activist activism journalism journalist tournament
        championship festival cuisine comedy comedian immigrant immigration refugee indigenous
        mythology folklore feminism feminist sport athlete inequality sociologist anthropologist""",
        """society social tradition language government community identity gender media game player
        fashion television travel vote equality court law police education city religious""",
    ),
    "technology": (
        """technology tech technologist technological software hardware computer computing
        programmer programming coding algorithm internet app ai robot robotics database encryption
        cryptography cryptographic cryptocurrency bitcoin blockchain smartphone iphone browser
        javascript python css api linux chatbot llm cybersecurity hacker automation compiler""",
        """developer code web digital data server engineer engineering neural protocol rss silicon
        online device gadget sensor network drone innovation""",
    ),
}

# Apple Podcasts categories and common library subjects whose words do not give their topic.
CATEGORY_TOPICS: dict[str, str] = {
    "self-improvement": "self-improvement",
    "self-help": "self-improvement",
    "conduct of life": "self-improvement",
    "how to": "self-improvement",
    "time management": "productivity",
    "management": "business",
    "arts": "art",
    "visual arts": "art",
    "performing arts": "art",
    "design": "art",
    "books": "art",
    "fiction": "art",
    "nature": "science",
    "natural history": "science",
    "military art and science": "history",
    "leisure": "culture",
}
