import { useState, type ReactElement } from 'react';
import { ActionButton, ListBody, Page, Row, Sheet, TopBar, Txt } from '../../components';

interface Licence {
  name: string;
  licence: string;
  text: string;
}

export function LicencesScreen(): ReactElement {
  const licences: Licence[] = require('../../../assets/licences.json');
  const [shown, setShown] = useState<Licence>();
  const close = (): void => setShown(undefined);
  return (
    <Page>
      <TopBar title="オープンソースライセンス" />
      <ListBody
        data={licences}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <Row title={item.name} detail={item.licence} onPress={() => setShown(item)} />}
      />
      {shown && (
        <Sheet
          title={shown.name}
          onClose={close}
          actions={<ActionButton look="second" label="閉じる" onPress={close} />}
        >
          <Txt kind="small">{shown.text}</Txt>
        </Sheet>
      )}
    </Page>
  );
}
