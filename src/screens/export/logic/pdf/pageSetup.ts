import type { PageSetup } from '../../../../services/printer/printer';

const MARGIN = 48;
const A4: PageSetup = { width: 595, height: 842, margin: MARGIN };
const US_LETTER: PageSetup = { width: 612, height: 792, margin: MARGIN };

/** From the `paperSize` data of Unicode CLDR. */
const US_LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSetup(regionCode: string | null): PageSetup {
  return regionCode !== null && US_LETTER_REGIONS.includes(regionCode) ? US_LETTER : A4;
}
