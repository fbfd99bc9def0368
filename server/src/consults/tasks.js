import { runTransaction } from '../database/transaction.js';
import { DOCTORS_ROOM, getConsultRoom } from '../realtime/rooms.js';
import {
	deleteUnpaidConsult,
	findActivePatientEmail,
	findConsult,
	lockConsult,
} from './repository.js';
import { markReleased, markWaitOverdue } from './transitions.js';

// Other people may see the inbox, so the mail mentions no doctor or visit.
const UPDATE_MAIL = {
	subject: 'You have an update in Sorrel',
	text: 'Something new is ready for you. Open Sorrel to see it.',
};

/**
 * @param {import('../app.js').Dependencies} dependencies
 * @returns {import('graphile-worker').TaskList}
 */
export function createConsultTasks({ pool, io, mailer }) {
	return {
		async broadcastConsultStatus({ consultId }) {
			io.to(DOCTORS_ROOM).emit('queue:changed');
			const consult = await findConsult(pool, consultId);
			if (!consult) return;

			const { status, isWaitOverdue } = consult;
			io.to(getConsultRoom(consultId)).emit('consult:status', { consultId, status, isWaitOverdue });
		},

		async flagOverdueConsult({ consultId }) {
			await runTransaction(pool, async (client) => {
				const consult = await lockConsult(client, consultId);
				if (consult?.status === 'waiting') await markWaitOverdue(client, consultId);
			});
		},

		async releaseUnansweredConsult({ consultId, doctorId }) {
			await runTransaction(pool, async (client) => {
				const consult = await lockConsult(client, consultId);
				const isSameClaim = consult?.status === 'active' && consult.doctorId === doctorId;
				if (!isSameClaim || consult.hasDoctorReplied) return;

				await markReleased(client, consultId);
				// The patient has already waited for the whole timeout.
				await markWaitOverdue(client, consultId);
			});
		},

		async sendConsultUpdateMail({ consultId }) {
			const email = await findActivePatientEmail(pool, consultId);
			if (email) await mailer.sendMail({ to: email, ...UPDATE_MAIL });
		},

		async expireUnpaidConsult({ consultId }) {
			await deleteUnpaidConsult(pool, consultId);
		},
	};
}
