import { useNavigation } from '@react-navigation/native';
import { admitToMock } from '../../store/actions/mock';
import { useAppDispatch } from '../../store/hooks';

export function useResumeMock(): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return () =>
    dispatch(admitToMock()) ? navigation.navigate('Mock') : navigation.navigate('Paywall', { reason: 'mock' });
}
