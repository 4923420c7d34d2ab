import { useQuery } from '@tanstack/react-query';
import type { PersonaId } from '../lib/shared';
import { supabase } from '../lib/supabase';
import { callDatabase } from './client';

export interface Persona {
  id: PersonaId;
  name: string;
  sampleLine: string;
}

export const usePersonas = () =>
  useQuery({
    queryKey: ['personas'],
    queryFn: () =>
      callDatabase<Persona[]>(
        supabase.from('personas').select('id, name, sampleLine:sample_line').order('position'),
      ),
  });
