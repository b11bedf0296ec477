import { bank } from '../../data/bank';

export const mockTitle = (mockSetId: string): string => bank.mockSets.find(mockSetId)?.title ?? '模擬試験';
