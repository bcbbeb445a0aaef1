import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';

import { getTerm } from './glossary-terms';

export function TermLink({ termId }: { termId: string }): ReactElement {
  return <Button label={getTerm(termId).term} icon={BookA} onPress={() => router.push(`/learn/glossary/${termId}`)} />;
}
