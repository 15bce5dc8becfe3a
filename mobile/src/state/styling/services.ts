import type { ServiceStep } from '@lookbook/core/stylists/service-steps';
import {
  changeProfile,
  fetchMatches,
  fetchProfile,
  fetchServices,
  requestService,
  submitQuiz,
  takeServiceStep,
} from '#/api/styling';
import { queryClient, refetchAll, useOnlineAction, useOnlineData } from '#/state/session/queries';

const MATCHES = ['other', 'matches'] as const;
const PROFILE = ['other', 'profile'] as const;

// Also after a refusal, which usually means that the other side has moved the service on.
const showCurrentServices = () => refetchAll(['services']);

/** The user's own services, newest first. */
export const useServices = (enabled = true) =>
  useOnlineData(['services', 'own'], fetchServices, enabled);

/** The user's latest quiz answers and, for a client, the stylists who suit them. */
export const useMatches = () => useOnlineData(MATCHES, fetchMatches);

export const useProfile = () => useOnlineData(PROFILE, fetchProfile);

export const useSubmitQuiz = (onSaved: () => void) =>
  useOnlineAction({
    mutationFn: submitQuiz,
    onSuccess: async matches => {
      queryClient.setQueryData(MATCHES, matches);
      await refetchAll(PROFILE);
      onSaved();
    },
  });

export const useChangeProfile = (onSaved?: () => void) =>
  useOnlineAction({
    mutationFn: changeProfile,
    onSuccess: profile => {
      queryClient.setQueryData(PROFILE, profile);
      onSaved?.();
    },
  });

export const useRequestService = () =>
  useOnlineAction({
    mutationFn: requestService,
    onSettled: showCurrentServices,
    onError: () => refetchAll(MATCHES),
  });

export const useServiceStep = (serviceId: string) =>
  useOnlineAction({
    mutationFn: (step: ServiceStep) => takeServiceStep(serviceId, step),
    onSettled: showCurrentServices,
  });
