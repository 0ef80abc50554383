import { subDays } from "date-fns/subDays";
import { lte } from "drizzle-orm";
import { z } from "zod";
import { defineJob, type WorkerModule } from "../../common/jobs";
import { enqueueDueDeliveries, getDeliveryJobName } from "../outbox";
import { deliveries, notices } from "../tables";
import { createDeliveryHandler, type DeliveryServices } from "./deliver";

/** Longer than a row can stay pending, so that settling never repeats its e-mail. */
const NOTICE_RETENTION_DAYS = 180;

export function createNotificationWorkerModule(services: DeliveryServices): WorkerModule {
  const { db } = services;
  return {
    jobs: deliveries.channel.enumValues.map((channel) =>
      defineJob({
        name: getDeliveryJobName(channel),
        lane: channel,
        payload: z.object({ deliveryId: z.uuid(), attemptCount: z.int() }),
        run: createDeliveryHandler(services),
      }),
    ),
    sweeps: [
      {
        name: "enqueue_due_deliveries",
        frequency: "continuous",
        run: (now) => enqueueDueDeliveries(db, now),
      },
      {
        name: "delete_old_notices",
        frequency: "housekeeping",
        async run(now) {
          const cutoff = subDays(now, NOTICE_RETENTION_DAYS);
          await db.delete(notices).where(lte(notices.createdAt, cutoff));
          return 0;
        },
      },
    ],
  };
}
