"""English word lists for term extraction."""

_STOP_WORD_TEXT = """
a about above after again against all almost along already also although always am among an and
another any anybody anyone anything are around as at be because been before being below between
both but by can cannot could did do does doing done down during each either else enough etc even
ever every few for from further had has have having he her here hers herself him himself his how
however i if in into is it its itself just let many may me might more most much must my myself
neither no nor not of off often oh ok okay on once only onto or other others our ours ourselves
out over own per perhaps quite rather really s same several shall she should since so some somebody
someone something such than that the their theirs them themselves then there therefore these they
this those though through thus to too toward towards uh um under until up upon us very via was we
were what whatever when where whereas whether which while who whom whose why will with within
without would yeah yes yet you your yours yourself yourselves
arent cant didnt doesnt dont hows im isnt ive thats whats wheres whos
"""

STOP_WORDS = frozenset(_STOP_WORD_TEXT.split())

# Everyday words that are indexed, but rarely name the subject of a query.
GENERIC_WORD_TEXT = """
able ancient away back bad become best better build call come deal easy feel find get give go good
happen help improve keep kind know less like long look lot make mean name need new one part people
put say see seem start stay stop take tell thing think try turn use want way well
"""

# Each entry is a base form followed by forms that a suffix stemmer cannot reduce to it: irregular
# inflections, adjectives of places and British spellings.
# Forms that are also other words ("found", "left", "rose", "saw") are omitted.
_INFLECTION_TEXT = """
arise arose arisen, become became, begin began begun, break broke broken, bring brought,
build built, buy bought, catch caught, child children, choose chose chosen, come came,
draw drew drawn, drink drank drunk, drive drove driven, eat ate eaten, fall fell fallen,
feel felt, fight fought, fly flew flown, foot feet, forget forgot forgotten, freeze froze frozen,
get got gotten, give gave given, go went gone goes, grow grew grown, hear heard, hide hid hidden,
hold held, keep kept, know knew known, lead led, lose lost, make made, man men, mean meant,
meet met, mouse mice, pay paid, ride rode ridden, run ran, say said, see seen, seek sought,
sell sold, send sent, sing sang sung, sink sank sunk, sleep slept, speak spoke spoken,
spend spent, stand stood, steal stole stolen, strike struck, take took taken, teach taught,
tell told, throw threw thrown, tooth teeth, understand understood, wear wore worn, win won,
woman women, write wrote written,
anger angry angrier, happy happier happiest, health healthy healthier, wealth wealthy,
africa african africans, america american americans, anxiety anxious, asia asian asians,
athens athenian athenians, australia australian australians, britain british, canada canadian,
china chinese, egypt egyptian egyptians, europe european europeans, france french,
germany german germans, greece greek greeks, india indian indians, ireland irish,
italy italian italians, japan japanese, mexico mexican, rome roman romans, russia russian russians,
scotland scottish, spain spanish,
behavior behaviour behaviours behavioural, center centre centres, color colour colours coloured,
defense defence, honor honour, labor labour, meter metre metres, neighbor neighbour neighbours,
practice practise practised practises practising, program programme programmes, theater theatre
"""

IRREGULAR_FORMS = {
    form: base
    for base, *forms in (entry.split() for entry in _INFLECTION_TEXT.split(","))
    for form in forms
}

# Snowball splits some of these families and merges others with unrelated words
# ("relativity" with "relative"). Each maps to its first word, which is not stemmed.
_FAMILY_TEXT = """
economy economies economic economics economist economists,
evolution evolutionary evolve evolves evolved evolving, gravity gravitation gravitational,
history histories historical historian historians,
philosophy philosophies philosopher philosophers philosophical,
science sciences scientific scientist scientists,
productivity productive, relativity, university universities
"""

TERMS_BY_WORD = {
    word: entry.split()[0] for entry in _FAMILY_TEXT.split(",") for word in entry.split()
}

# Each entry is a subject followed by words that people use for it in conversation.
EVERYDAY_WORD_TEXT = """
anxiety worry nervous panic overthinking stressed overwhelmed, anger annoyed irritated furious,
depression sad unhappy miserable, fear afraid scared, loneliness lonely isolated,
sleep tired sleepy exhausted fatigue nap, exercise workout gym, diet nutrition,
distraction procrastinate scrolling doomscrolling, focus concentrate distracted,
memory memorize memorise, money cash, child kid toddler, film movie, doctor physician
"""

# Each line holds words that a question and its answer often use for the same thing.
SYNONYM_TEXT = """
invent create develop devise design introduce build produce make
found establish create form build start begin originate launch
discover find identify detect observe
write author publish compose
die death dead kill
born birth
end finish collapse fall conclude
expensive cost price costly pay
big large size area huge
call name term known refer
use purpose employ apply
live inhabit reside home
locate situate lie
win victory defeat beat champion
play portray star actor role
sing perform record singer
cause lead result due
happen occur
old age
rise increase grow
"""
