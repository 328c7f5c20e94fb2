export default function startTestEnvironment(): void {}
