import type { ReactNode } from 'react';

import { ALLOWANCE_NOTE } from '@/constants/wording';

import { Banner } from '../ui/banner';
import { preventLineBreaks } from '../ui/text';

const LAST_SENTENCE = /\w[^.]*\.$/;

export function AllowanceBanner(): ReactNode {
  return <Banner message={ALLOWANCE_NOTE.replace(LAST_SENTENCE, preventLineBreaks)} />;
}
