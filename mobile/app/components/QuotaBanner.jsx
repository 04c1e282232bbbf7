import useQuota from "../hooks/useQuota";
import { formatQuotaStatus } from "../utils/formatting";
import UpgradeBanner from "./UpgradeBanner";

function getIcon({ isPremium, canConvert }) {
  if (isPremium) return "infinite";
  return canConvert ? "flash-outline" : "hourglass-outline";
}

export default function QuotaBanner() {
  const quota = useQuota();
  return (
    <UpgradeBanner
      icon={getIcon(quota)}
      text={formatQuotaStatus(quota)}
      canUpgrade={!quota.isPremium}
    />
  );
}
