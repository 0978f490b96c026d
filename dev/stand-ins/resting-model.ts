import express from 'express';
import { serveLocally, type StandIn } from './stand-in';

export async function startRestingModel(): Promise<StandIn> {
  const { url, close } = await serveLocally(express());
  return {
    notice: 'The tutor is resting. Set MODEL_BASE_URL to wake her.',
    settings: { MODEL_BASE_URL: url, MODEL_NAME: 'resting' },
    close,
  };
}
