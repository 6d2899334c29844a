import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type Definition,
  DIAMETER_GUIDANCE,
  FORMULAS,
  MARKING_STEPS,
  SCOPE_NOTE,
  TERMS,
} from '@/constants/help';

import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { NumberedList } from '../ui/numbered-list';
import { Screen } from '../ui/screen';
import { ScrollColumn } from '../ui/scroll-column';
import { Text } from '../ui/text';

import { TermsDiagram } from './terms-diagram';

function DefinitionList({ definitions }: { definitions: Definition[] }): ReactNode {
  return definitions.map(({ term, text }) => (
    <View key={term} accessible>
      <Text preset="strongDetail" color="accent">
        {term}
      </Text>
      <Text>{text}</Text>
    </View>
  ));
}

export function HelpScreen(): ReactNode {
  return (
    <Screen title="Help">
      <ScrollColumn>
        <Card title="The terms">
          <TermsDiagram />
          <DefinitionList definitions={TERMS} />
        </Card>
        <Card title="Mean or outer diameter?">
          <DefinitionList definitions={DIAMETER_GUIDANCE} />
        </Card>
        <Card title="Marking out">
          <NumberedList items={MARKING_STEPS} />
        </Card>
        <Card title="Formulas">
          <DefinitionList definitions={FORMULAS} />
          <Banner message={SCOPE_NOTE} />
        </Card>
      </ScrollColumn>
    </Screen>
  );
}
