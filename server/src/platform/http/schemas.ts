import { idField } from '@cashflow/core/model/fields';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

export const idParams = z.object({ id: idField });

export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
