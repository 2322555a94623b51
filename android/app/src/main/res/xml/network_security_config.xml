<?xml version="1.0" encoding="utf-8"?>
<!--
  Server addresses are unknown at build time. The app uses HTTPS unless the user confirms an
  http:// address, and on-premises servers often have a certificate from a private CA.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
