category: historic_place
subcategory: palace
district: charlottenburg-wilmersdorf
lat: 52.52098
lng: 13.2957
address: Spandauer Damm 10, 14059 Berlin
tags: [indoor, outdoor]
images: [charlottenburg-palace.svg]
sourceName: Stiftung Preußische Schlösser und Gärten
sourceUrl: https://www.spsg.de/schloesser-gaerten/objekt/schloss-charlottenburg-altes-schloss/
publishedAt: 2027-01-10
