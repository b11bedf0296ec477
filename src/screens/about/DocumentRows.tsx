import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../components';
import { DOCUMENTS, type DocumentName } from './documents';

export function DocumentRows(): ReactElement[] {
  const navigation = useNavigation();
  return (Object.keys(DOCUMENTS) as DocumentName[])
    .filter(name => DOCUMENTS[name].isReady)
    .map(name => (
      <Row key={name} title={DOCUMENTS[name].title} onPress={() => navigation.navigate('Document', { name })} />
    ));
}
