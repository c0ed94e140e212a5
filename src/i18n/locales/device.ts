export const en = {
  channels: { inbox: 'Team activity', reminders: 'Task reminders' },
};

export const es: typeof en = {
  channels: { inbox: 'Actividad del equipo', reminders: 'Recordatorios de tareas' },
};
