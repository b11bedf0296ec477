import type { ReactElement } from 'react';
import { Body, Page, TopBar } from '../../components';
import { parseMarkdown } from '../../data/markdown';
import type { StackProps } from '../../navigation/routes';
import { BlockView } from '../textbook/components/BlockView';
import { DOCUMENTS } from './documents';

export function DocumentScreen({ route }: StackProps<'Document'>): ReactElement {
  const { title, body } = DOCUMENTS[route.params.name];
  return (
    <Page>
      <TopBar title={title} />
      <Body>
        {parseMarkdown(body).map((block, index) => (
          <BlockView key={index} block={block} words={[]} />
        ))}
      </Body>
    </Page>
  );
}
