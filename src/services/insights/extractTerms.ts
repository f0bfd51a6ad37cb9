import { foldText, isCjkToken, splitTokens } from '@/services/database/search/normalizeText';

const MIN_WORD_LENGTH = 3;
const MAX_TERM_COUNT = 40;
const MAX_TEXT_LENGTH = 4_000;

/** In a small library these can be rare, but they say nothing about a passage's subject. */
const STOP_WORDS = new Set(
    `about after again all almost already also always and another any anyone anything are because
    been before being between both but came can cannot come could did didn does doesn don done down
    each else enough even ever every everyone everything first for from get give going had has have
    her here him his how into isn its just know last least less let like long made make many may
    might more most much must never next nobody not nothing now off often once one only other our
    out over own people perhaps rather really said same say says see she should since some someone
    something still such take than that the their them then there these they thing things think
    this those though thought three through too two under until upon used very want was way well
    went were what when where whether which while who whole whom whose why will with within without
    would yet you your`.split(/\s+/),
);
const STOP_CHARACTERS = new Set('的了是在不一我你他她它們们這这那有和也就都而之のはをにがとでた');

export interface Term {
    /** A normalized word, or two CJK characters separated by a space. */
    phrase: string;
    /** The range of tokens that `phrase` covers; `endIndex` is exclusive. */
    startIndex: number;
    endIndex: number;
}

/** Returns the distinct terms that may tell what `text` is about, in the order of the text. */
export function extractTerms(text: string): Term[] {
    const tokens = splitTokens(foldText(text.slice(0, MAX_TEXT_LENGTH)));
    const isContentCharacter = (token = '') => isCjkToken(token) && !STOP_CHARACTERS.has(token);
    const termsByPhrase = new Map<string, Term>();

    tokens.forEach((token, startIndex) => {
        const nextToken = tokens[startIndex + 1];
        if (token.length >= MIN_WORD_LENGTH && !STOP_WORDS.has(token)) {
            termsByPhrase.set(token, { phrase: token, startIndex, endIndex: startIndex + 1 });
        } else if (isContentCharacter(token) && isContentCharacter(nextToken)) {
            const phrase = `${token} ${nextToken}`;
            termsByPhrase.set(phrase, { phrase, startIndex, endIndex: startIndex + 2 });
        }
    });

    // Longer words tend to be rarer, so they are the ones that a long passage keeps.
    return [...termsByPhrase.values()]
        .sort((left, right) => right.phrase.length - left.phrase.length)
        .slice(0, MAX_TERM_COUNT)
        .sort((left, right) => left.startIndex - right.startIndex);
}
