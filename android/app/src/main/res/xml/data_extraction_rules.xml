<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- The records only: past 25 MB Android backs up nothing, and each snapshot is another full copy. -->
    <cloud-backup>
        <include domain="file" path="mmkv/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
