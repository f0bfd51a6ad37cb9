/** Keyed by the last three digits of the hardware id. */
const MODEL_NAMES = new Map([
    [310, 'Kobo Touch'],
    [320, 'Kobo Touch'],
    [330, 'Kobo Glo'],
    [340, 'Kobo Mini'],
    [350, 'Kobo Aura HD'],
    [360, 'Kobo Aura'],
    [370, 'Kobo Aura H2O'],
    [371, 'Kobo Glo HD'],
    [372, 'Kobo Touch 2.0'],
    [373, 'Kobo Aura ONE'],
    [374, 'Kobo Aura H2O Edition 2'],
    [375, 'Kobo Aura Edition 2'],
    [376, 'Kobo Clara HD'],
    [377, 'Kobo Forma'],
    [378, 'Kobo Aura H2O Edition 2'],
    [379, 'Kobo Aura Edition 2'],
    [380, 'Kobo Forma'],
    [381, 'Kobo Aura ONE Limited Edition'],
    [382, 'Kobo Nia'],
    [383, 'Kobo Sage'],
    [384, 'Kobo Libra H2O'],
    [386, 'Kobo Clara 2E'],
    [387, 'Kobo Elipsa'],
    [388, 'Kobo Libra 2'],
    [389, 'Kobo Elipsa 2E'],
    [390, 'Kobo Libra Colour'],
    [391, 'Kobo Clara BW'],
    [393, 'Kobo Clara Colour'],
    [395, 'Kobo Clara BW'],
    [676, 'Tolino Shine 3'],
    [677, 'Tolino Epos 2'],
    [690, 'Tolino Vision Color'],
    [691, 'Tolino Shine 5'],
    [693, 'Tolino Shine Color'],
]);

/** `hardwareId` has the form `00000000-0000-0000-0000-000000000390`. */
export function getModelName(hardwareId: string): string | null {
    return MODEL_NAMES.get(Number(hardwareId.split('-').at(-1))) ?? null;
}
