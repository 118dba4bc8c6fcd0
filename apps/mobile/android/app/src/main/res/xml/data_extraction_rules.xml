<!-- From Android 12, allowBackup no longer stops a transfer to a new phone. The groups would
     arrive there without their keys, which cannot leave the keystore. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
